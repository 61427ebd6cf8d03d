const { DEFAULT_LANGUAGE, LANGUAGES } = require('../../functions/domain/languages');
const { SERVER_LOCALES } = require('../../functions/locales');
const { translateKey } = require('../../functions/runtime/translate');

function createVariables(template) {
    const names = Array.from(template.matchAll(/{{(\w+)/g), ([, name]) => name);
    return Object.fromEntries(names.map((name, index) => [name, `04271${index}`]));
}

function describeSenderContract(channel, languages, sender, { recipient, getLatestText }) {
    const templates = SERVER_LOCALES[DEFAULT_LANGUAGE][channel];
    const messages = Object.keys(templates).flatMap((templateKey) =>
        languages.map((language) => ({ templateKey, language })),
    );

    test.each(messages)('delivers $templateKey in $language', async ({ templateKey, language }) => {
        const variables = createVariables(templates[templateKey]);
        await sender.send({ to: recipient, templateKey, language, variables });
        const text = await getLatestText();
        expect(text).toContain(translateKey(language, `${channel}:${templateKey}`, variables));
        expect(Object.values(variables).filter((value) => !text.includes(value))).toEqual([]);
    });

    test('rejects a template that is not registered', async () => {
        const message = {
            to: recipient,
            templateKey: 'unknown',
            language: DEFAULT_LANGUAGE,
            variables: {},
        };
        await expect(sender.send(message)).rejects.toThrow();
    });
}

/** `inbox` is `{ recipient, getLatestText() }`: an E.164 number and the last SMS that it got. */
function describeSmsServiceContract(sms, inbox) {
    describeSenderContract('sms', LANGUAGES, sms, inbox);
}

/** `inbox` is `{ recipient, getLatestText() }`: an address and the body of its last mail. */
function describeMailServiceContract(mail, inbox) {
    describeSenderContract('mail', [DEFAULT_LANGUAGE], mail, inbox);
}

module.exports = { describeMailServiceContract, describeSmsServiceContract };
