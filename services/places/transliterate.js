// The Telugu block has the layout of the Devanagari block, so one table serves both.
const TELUGU_OFFSET = 0x0c00 - 0x0900;
const TELUGU_CHARACTERS = /[\u0c00-\u0c7f]/g;
const DEVANAGARI_CHARACTERS = /[\u0900-\u097f]/g;
const CONSONANTS_WITH_INHERENT_VOWEL = /[\u0915-\u0939](?!\u093c?[\u093e-\u094d])/g;
const FINAL_TELUGU_ANUSVARA = /\u0c02$/;

const CHARACTERS_BY_SOUND = {
    a: 'अआा',
    i: 'इईिी',
    u: 'उऊुू',
    e: 'ऍऎएॅॆे',
    o: 'ऑऒओॉॊो',
    ai: 'ऐै',
    au: 'औौ',
    ri: 'ऋृ',
    k: 'कख',
    g: 'गघ',
    ch: 'चछ',
    j: 'जझ',
    t: 'टठतथ',
    d: 'डढदध',
    n: 'ङञणनँं',
    p: 'पफ',
    b: 'बभ',
    m: 'म',
    y: 'य',
    r: 'रऱ',
    l: 'लळ',
    v: 'व',
    s: 'शषस',
    h: 'ह',
};
const SOUND_BY_CHARACTER = new Map(
    Object.entries(CHARACTERS_BY_SOUND).flatMap(([sound, characters]) =>
        Array.from(characters, (character) => [character, sound]),
    ),
);

/** Converts Devanagari and Telugu in NFD `text` to approximate Latin, for matching only. */
export function transliterateText(text) {
    return text
        .replace(FINAL_TELUGU_ANUSVARA, 'm')
        .replace(TELUGU_CHARACTERS, (character) =>
            String.fromCharCode(character.charCodeAt(0) - TELUGU_OFFSET),
        )
        .replace(CONSONANTS_WITH_INHERENT_VOWEL, '$&a')
        .replace(DEVANAGARI_CHARACTERS, (character) => SOUND_BY_CHARACTER.get(character) ?? '');
}
