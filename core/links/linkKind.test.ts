import {linkKind} from './linkKind';

test.each([
  ['https://town.example/a?b#c', 'page'],
  ['HTTP://town.example', 'page'],
  ['tel:000-0000', 'contact'],
  ['MAILTO:desk@town.example', 'contact'],
  ['intent://scan#Intent;scheme=https;end', 'refused'],
  ['file:///documents/content.json', 'refused'],
  ['townguide://app/settings', 'refused'],
  ['data:text/html,tel:1', 'refused'],
  ['telnet:town.example', 'refused'],
  ['/relative', 'refused'],
])('%s: %s', (url, kind) => expect(linkKind(url)).toBe(kind));
