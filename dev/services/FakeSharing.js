/** A stand-in for the sharing service. `sharedFiles` lists the files that reached the share sheet. */
export class FakeSharing {
  sharedFiles = [];

  async shareFile(file) {
    this.sharedFiles.push(file);
  }
}
