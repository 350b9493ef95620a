const DEFAULT_PHOTO = { uri: `data:image/heic;base64,${btoa('original photo')}`, mimeType: 'image/heic' };

/** A stand-in for the camera and the photo picker. Set `nextPhoto` to null for a user who cancels. */
export class FakePhotoPicker {
  nextPhoto = DEFAULT_PHOTO;
  pendingPhoto = null;
  openedSources = [];

  async pickPhoto(source) {
    this.openedSources.push(source);
    return this.nextPhoto;
  }

  async getPendingPhoto() {
    const photo = this.pendingPhoto;
    this.pendingPhoto = null;
    return photo;
  }
}
