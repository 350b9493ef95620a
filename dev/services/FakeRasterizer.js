/** A stand-in for the rasterizer service that runs on the calling thread: browsers and Jest have no worker runtime. */
export class FakeRasterizer {
  async runTask(task, ...taskArguments) {
    return task(...taskArguments);
  }

  async encodePng(image) {
    return image.encodeToBytes();
  }
}
