// Gradle, CocoaPods and Xcode read phone/.env through this.
import {nativeSettings, townVariables} from './townSettings.mts';

try {
  process.stdout.write(nativeSettings(townVariables()));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
