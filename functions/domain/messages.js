// firestore.rules repeats this limit and these fields, because the sender writes the message.
const MAX_MESSAGE_LENGTH = 2000;
const EMPTY_MESSAGE = {
    text: '',
    imageUrl: null,
    voiceUrl: null,
    voiceSecs: null,
    phraseKey: null,
    phraseValue: null,
};

module.exports = { EMPTY_MESSAGE, MAX_MESSAGE_LENGTH };
