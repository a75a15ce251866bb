import type { FilePicker } from '@/src/services/filePicker';

const chooseFile = () =>
  new Promise<File | undefined>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

export const filePicker: FilePicker = {
  async pick(work) {
    const file = await chooseFile();
    if (!file) return null;
    const read = async () => new Uint8Array(await file.arrayBuffer());
    return work({ name: file.name, size: file.size, read });
  },
};
