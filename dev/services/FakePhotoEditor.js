const createDataUri = (text) => `data:image/jpeg;base64,${btoa(text)}`;

/** A stand-in for the photo editor that touches no pixels. Every photo is 1600 by 1200, and each crop is recorded. */
export class FakePhotoEditor {
  crops = [];

  async convertPhoto() {
    return { uri: createDataUri('converted photo'), width: 1600, height: 1200 };
  }

  async cropPhoto(uri, options) {
    this.crops.push(options);
    return { uri: createDataUri('cropped photo'), ...options.size };
  }
}
