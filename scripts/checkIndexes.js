const { LOOPBACK_HOST, PORTS } = require('../dev/endpoints');
const { SetupError } = require('../dev/launcher/processes');
const { indexes: declaredIndexes } = require('../firestore.indexes.json');

// The emulator serves any query, but reports the composite indexes that production would need.
async function fetchRequiredIndexes(projectId) {
    const database = `projects/${projectId}/databases/(default)`;
    const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`;
    const { reports = [] } = await (await fetch(url)).json();
    return reports
        .map(({ index }) => ({
            collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
            queryScope: index.queryScope,
            fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
        }))
        .filter(({ fields }) => fields.length > 1);
}

function getIndexKey({ collectionGroup, queryScope, fields }) {
    const fieldKeys = fields.map(
        ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
    );
    return [collectionGroup, queryScope, ...fieldKeys].join();
}

/** Throws if a query that ran on `projectIds` needs an index that is not declared. */
async function assertIndexesDeclared(projectIds) {
    const declaredKeys = declaredIndexes.map(getIndexKey);
    const requiredIndexes = (await Promise.all(projectIds.map(fetchRequiredIndexes))).flat();
    const missingLines = requiredIndexes
        .filter((index) => !declaredKeys.includes(getIndexKey(index)))
        .map((index) => JSON.stringify(index));
    if (missingLines.length > 0) {
        throw new SetupError(
            `Add to firestore.indexes.json:\n${[...new Set(missingLines)].join(',\n')}`,
        );
    }
}

module.exports = { assertIndexesDeclared };
