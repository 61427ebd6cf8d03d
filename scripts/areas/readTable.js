const fs = require('node:fs');
const { parse } = require('csv-parse/sync');

function normaliseCell(text) {
    // Zero-width joiners stay: they are part of Telugu spelling.
    return text
        .normalize('NFKC')
        .replace(/[\u200b\u200e\u200f]/g, '')
        .replace(/[^\S\n]+/g, ' ')
        .trim();
}

function toColumnName(cell) {
    return cell.toLowerCase().replace(/[ -]/g, '_');
}

/** Returns the records from the header on. Rows above the header, such as a title, are skipped. */
function readRecords(filePath) {
    const records = parse(fs.readFileSync(filePath), {
        bom: true,
        delimiter: [',', ';', '\t'],
        record_delimiter: ['\r\n', '\n', '\r'],
        info: true,
        relax_column_count: true,
        skip_records_with_empty_values: true,
        trim: true,
    }).map(({ record, info }) => ({
        cells: record.map(normaliseCell),
        location: `${filePath}, line ${info.lines}`,
    }));
    const headerIndex = records.findIndex(({ cells }) => cells.filter(Boolean).length > 2);
    if (headerIndex === -1) {
        throw new Error(`${filePath}: no header row found; save the file as CSV UTF-8`);
    }
    return records.slice(headerIndex);
}

function parseHeader({ cells, location }, expectedColumns) {
    const columns = cells.map(toColumnName);
    for (const expectedColumn of expectedColumns) {
        if (columns.filter((column) => column === expectedColumn).length !== 1) {
            throw new Error(`${location}: the header needs exactly one column "${expectedColumn}"`);
        }
    }
    return columns;
}

function parseRow({ cells, location }, columns, rowSchema) {
    const values = Object.fromEntries(columns.map((column, index) => [column, cells[index] ?? '']));
    const rowLocation = `${location} (${values.name})`;
    if (cells.some((cell, index) => cell && !columns[index])) {
        return { errors: [`${rowLocation}: a cell has no column; check for an unquoted , or ;`] };
    }
    const { data, error } = rowSchema.safeParse(values);
    return {
        row: { ...data, location: rowLocation },
        errors: (error?.issues ?? []).map(
            ({ path: [column], message }) =>
                `${rowLocation}: ${column} "${values[column]}" ${message}`,
        ),
    };
}

/**
 * Returns the rows of a CSV file, parsed by the zod object `rowSchema`, each with a `location`
 * for error messages. Throws one error that lists every invalid row.
 */
function readTable(filePath, rowSchema) {
    const [header, ...records] = readRecords(filePath);
    const columns = parseHeader(header, Object.keys(rowSchema.shape));
    if (records.length === 0) {
        throw new Error(`${filePath}: no rows below the header`);
    }
    const results = records.map((record) => parseRow(record, columns, rowSchema));
    const errors = results.flatMap((result) => result.errors);
    if (errors.length > 0) {
        throw new Error(errors.join('\n'));
    }
    return results.map(({ row }) => row);
}

module.exports = { readTable };
