import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import {readUpload} from './requests';

test.each([
  ['React Native', encodeURIComponent('城下町 散歩.gpx'), '城下町 散歩.gpx'],
  ['a browser', '城下町 100%.gpx', '城下町 100%.gpx'],
])('an upload from %s keeps its file name', async (_, sent, name) => {
  const server = Fastify().register(multipart);
  server.post('/', async request => (await readUpload(request, 100)).fileName);
  const answer = await server.inject({
    method: 'POST',
    url: '/',
    headers: {'content-type': 'multipart/form-data; boundary=edge'},
    payload: `--edge\r\ncontent-disposition: form-data; name="file"; filename="${sent}"\r\n\r\n<gpx/>\r\n--edge--\r\n`,
  });
  await server.close();
  expect(answer.body).toBe(name);
});
