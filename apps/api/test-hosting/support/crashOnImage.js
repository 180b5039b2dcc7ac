// Preloaded into a worker. It kills the process on an image of one width, as a fault in a native decoder would.
import sharp from 'sharp';

const readMetadata = sharp.prototype.metadata;

sharp.prototype.metadata = async function () {
  const metadata = await readMetadata.call(this);
  if (metadata.format === 'jpeg' && metadata.width === Number(process.env.CRASHING_IMAGE_WIDTH))
    process.kill(process.pid, 'SIGKILL');
  return metadata;
};
