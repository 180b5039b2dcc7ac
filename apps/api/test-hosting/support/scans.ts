import sharp from 'sharp';
import { readCardFixture } from '../../test/support/cards';

export async function createSmallPhoto(fixtureName, width = 800) {
  return sharp(await readCardFixture(fixtureName))
    .resize(width)
    .jpeg()
    .toBuffer();
}

export async function countRecognitionJobs({ mysql }, condition = 'TRUE') {
  const statement = `SELECT COUNT(*) AS count FROM deckle.jobs WHERE queue = 'recognition' AND ${condition}`;
  return (await mysql.queryAsRoot(statement))[0].count;
}

export function countLeasedScans(deployment) {
  return countRecognitionJobs(deployment, 'lease_token IS NOT NULL');
}
