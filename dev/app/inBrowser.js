// The dev entry in a browser: the twins, the sample camera and the dev controls.
import { holdVideosUntilFirstFrame } from './browser/firstFrame';
import { camera, library, offerSamplePictures } from './browser/samplePictures';
import { createBrowserServices } from './browser/services';
import { mountControls } from './controls/mountControls';
import { withDevParts } from './devParts';
import { seedAccount } from './seeding';

export function setUp() {
  const services = withDevParts(createBrowserServices());
  holdVideosUntilFirstFrame();
  offerSamplePictures();
  mountControls(services);
  // How browser tests, benchmarks and the console reach what the dev controls do.
  window.flipwrenDev = { services, camera, library, seedAccount: (seed) => seedAccount(services, seed) };
  return services;
}
