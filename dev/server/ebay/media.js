// The stand-in's Media API. It keeps each photo's bytes, so tests can see exactly what eBay would get.
const express = require('express');
const multer = require('multer');
const sharp = require('sharp');
const { gate } = require('./gate');
const { demand } = require('./refusal');

const IMAGES = '/commerce/media/v1_beta/image';
// Listings need HTTPS addresses. This reserved name resolves nowhere; the listing page serves the same paths.
const IMAGE_HOST = 'https://images.ebay.invalid';
const MAX_BYTES = 12 * 1024 * 1024;
const KEPT_MS = 30 * 24 * 60 * 60 * 1000;

function mediaRoutes(world) {
  const router = express.Router();
  const call = gate(world, 'sell.inventory');

  router.post(
    `${IMAGES}/create_image_from_file`,
    multer().any(),
    call('createImageFromFile'),
    async ({ files }, res) => {
      demand(files?.length === 1 && files[0].fieldname === 'image', 2004, 'Invalid request');
      const bytes = files[0].buffer;
      demand(bytes.length <= MAX_BYTES, 190201, 'The image file size is larger than the limit.');
      const { width, height } = await sharp(bytes)
        .metadata()
        .catch(() => ({}));
      demand(width, 190203, 'The image format is not supported.');
      demand(width + height < 15_000, 190202, 'The image dimensions exceed the limit.');
      const id = world.nextId();
      const imageUrl = `${IMAGE_HOST}/images/${id}/s-l500.jpg`;
      const maxDimensionImageUrl = `${IMAGE_HOST}/images/${id}/s-l1600.jpg`;
      for (const url of [imageUrl, maxDimensionImageUrl]) world.images.set(url, { bytes, width, height });
      res.status(201).location(`${world.origin}${IMAGES}/${id}`);
      res.json({
        imageUrl,
        maxDimensionImageUrl,
        expirationDate: new Date(Date.now() + KEPT_MS).toISOString(),
      });
    },
  );

  router.get('/images/:id/:size', (req, res, next) => {
    const image = world.images.get(IMAGE_HOST + req.path);
    return image ? res.type('jpeg').send(image.bytes) : next();
  });

  return router;
}

module.exports = { mediaRoutes };
