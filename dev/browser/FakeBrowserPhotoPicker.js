/** Stands in for both the camera and the photo picker with the browser's file chooser. */
export class FakeBrowserPhotoPicker {
  pickPhoto() {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
    document.body.append(input);

    return new Promise((resolve) => {
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({ uri: URL.createObjectURL(file), mimeType: file.type });
      });
      input.click();
    }).finally(() => input.remove());
  }

  async getPendingPhoto() {
    return null;
  }
}
