module.exports = {
    presets: ['babel-preset-expo'],
    // Jest runs CommonJS, where import() must be compiled to require().
    env: { test: { plugins: ['dynamic-import-node'] } },
};
