const { createHash } = require('node:crypto');

/** Creates a random source whose output depends only on `seed`. */
function createRandom(seed) {
    let drawCount = 0;

    /** Returns a number in [0, 1). */
    function drawFraction() {
        drawCount += 1;
        return (
            createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32
        );
    }

    const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
    const drawItem = (items) => items[drawInteger(0, items.length - 1)];

    return {
        drawFraction,
        drawInteger,
        drawItem,
        drawBoolean: (probability) => drawFraction() < probability,
        /** Each of `items` has an integer `weight`. */
        drawWeightedItem: (items) =>
            drawItem(items.flatMap((item) => Array(item.weight).fill(item))),
    };
}

module.exports = { createRandom };
