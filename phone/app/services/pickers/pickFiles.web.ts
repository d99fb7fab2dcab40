import type {FileSort, PickFiles} from './types';

const accepted: Record<FileSort, string> = {
  // Naming the types makes an iPhone's browser hand over JPEG in place of HEIC.
  picture: 'image/jpeg,image/png,image/webp,image/gif,image/avif',
  pdf: 'application/pdf',
  data: '',
};

export const pickFiles: PickFiles = (sort, most) =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      accept: accepted[sort],
      multiple: most > 1,
    });
    function finish() {
      const files = Array.from(input.files ?? []);
      input.remove();
      resolve(files.map(part => ({name: part.name, size: part.size, part})));
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari reports no change from an input outside the page.
    document.body.append(input);
    input.click();
  });
