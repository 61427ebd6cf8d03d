const { createUnconnectedService } = require('../domain/serviceRegistry');

/**
 * MediaService: the server's half of the media store.
 *
 * authoriseUpload({ path, contentType, maxBytes }) -> { url, grant }
 *     `url` ends with `/${path}` and serves the file once it is uploaded. `grant` is any JSON
 *     value, such as a signed URL, that lets the app's MediaStore upload this one file.
 * remove(url) -> void
 *     Resolves also when the file does not exist.
 */
const unconnectedMedia = createUnconnectedService('media', ['authoriseUpload', 'remove']);

module.exports = { unconnectedMedia };
