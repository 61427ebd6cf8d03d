const fc = require('fast-check');

const NESTING_DEPTH = 2000;
const DEEP_ARRAY = JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH));
const DEEP_OBJECT = JSON.parse(`${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`);
const HUGE_VALUES = ['x'.repeat(1e6), '9'.repeat(1e6), Array(1e4).fill('x'), 1e300, -1e300];
const INVALID_IDS = ['', '/', '..', 'a/b', 'task1/private/contact', 'dispute_a/b/c', '__id__'];

function getJsonType(value) {
    return Array.isArray(value) ? 'array' : typeof value;
}

/** Lists `value` and everything inside it as `{ path, value }`. */
function listFields(value, path = []) {
    const children = typeof value === 'object' ? Object.entries(value) : [];
    return [
        { path, value },
        ...children.flatMap(([key, child]) => listFields(child, [...path, key])),
    ];
}

function replaceField(container, [key, ...remainingPath], replacement) {
    if (key === undefined) {
        return replacement;
    }
    const copy = Array.isArray(container) ? [...container] : { ...container };
    copy[key] = replaceField(container[key], remainingPath, replacement);
    return copy;
}

function createInvalidValueArbitrary({ path, value }, optionalFields) {
    const fieldName = path.at(-1) ?? '';
    const mistypedValue = fc
        .oneof(fc.jsonValue(), fc.constant(DEEP_OBJECT))
        .filter((other) => other !== null && getJsonType(other) !== getJsonType(value));
    const arbitraries = [mistypedValue, fc.constantFrom(DEEP_ARRAY, ...HUGE_VALUES)];
    if (!optionalFields.includes(fieldName)) {
        // The callable protocol sends a missing input as null.
        arbitraries.push(path.length > 0 ? fc.constantFrom(undefined, null) : fc.constant(null));
    }
    if (/Id$|^cursor$/.test(fieldName)) {
        arbitraries.push(fc.constantFrom(...INVALID_IDS));
    }
    return fc.oneof(...arbitraries);
}

/**
 * Returns `{ arbitrary, fieldCount }`. The arbitrary yields `validInput` with one field missing,
 * mistyped, huge, deeply nested or, for an id, a path.
 */
function createInvalidInputArbitrary(validInput, optionalFields = []) {
    const arbitraries = listFields(validInput).map((field) =>
        createInvalidValueArbitrary(field, optionalFields).map((value) =>
            replaceField(validInput, field.path, value),
        ),
    );
    return { arbitrary: fc.oneof(...arbitraries), fieldCount: arbitraries.length };
}

module.exports = { createInvalidInputArbitrary };
