const SOURCE_SIZE = { width: 1200, height: 1800 };

// The name of a saved file states its size, so that a test can read it from the upload.
function createContext({ width, height }) {
    return {
        resize: createContext,
        release() {},
        renderAsync: async () => ({
            width,
            height,
            release() {},
            saveAsync: async ({ format }) => ({
                uri: `file:///cache/${width}x${height}.${format}`,
            }),
        }),
    };
}

export const SaveFormat = { JPEG: 'jpeg' };
export const ImageManipulator = {
    manipulate: (source) => createContext(typeof source === 'string' ? SOURCE_SIZE : source),
};
