// npm runs only `prepare` for a package that it installs from git, so that install builds here.
// An install inside a checkout does not: its commands build what they need.
import {execSync} from 'node:child_process';

if (process.env.npm_config_local_prefix !== process.cwd()) {
  execSync('npm run -s build', {stdio: ['ignore', 2, 2]});
}
