const sharp = require('sharp');
const { tapButton } = require('./steps');

/** Creates an 1800 × 1200 JPEG with GPS tags whose EXIF orientation turns it upright. */
async function createRotatedPhoto() {
    const buffer = await sharp({
        create: { width: 1800, height: 1200, channels: 3, background: 'teal' },
    })
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '17/1 26/1 0/1' } })
        .jpeg()
        .toBuffer();
    return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

async function chooseFiles(page, buttonName, files) {
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tapButton(page, buttonName),
    ]);
    await chooser.setFiles(files);
}

async function fetchImageMetadata(url) {
    return sharp(await (await fetch(url)).arrayBuffer()).metadata();
}

module.exports = { chooseFiles, createRotatedPhoto, fetchImageMetadata };
