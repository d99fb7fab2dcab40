import {readFileSync} from 'node:fs';
import {readCourses} from '../../server/import/course/readCourses';
import {judgeWalks, tenSeeds} from './testing/accuracy';

const folder = process.env.REAL_DATA_DIR;
const file = 'yaizu_hiking_courses.geojson';

(folder ? test : test.skip).each([0, 1, 2, 3, 4, 5, 6])(
  'hiking course %d of Yaizu is followed through noise and stray fixes',
  async index => {
    const {courses} = await readCourses(
      file,
      readFileSync(`${folder}/routes/${file}`),
    );
    const verdict = judgeWalks({
      line: courses[index].routeLine,
      seeds: tenSeeds,
    });
    expect(verdict).toMatchObject({
      falseAlerts: 0,
      earlyFinishes: 0,
      unfinished: 0,
    });
    expect(verdict.shareRight).toBeGreaterThanOrEqual(0.95);
  },
);
