const { createUnconnectedService } = require('../domain/serviceRegistry');

/**
 * PushService: the server's half of push notifications.
 *
 * send({ tokens, title, body, collapseKey, data }) -> { deadTokens }
 *     A push replaces a displayed one with the same `collapseKey`. `data` ({ userId, link })
 *     reaches the app when the push is tapped. `deadTokens` are those that will never work again.
 */
const unconnectedPush = createUnconnectedService('push', ['send']);

module.exports = { unconnectedPush };
