// firestore.rules refuses a query with a higher limit, or with none.
const MAX_QUERY_LIMIT = 50;

module.exports = { MAX_QUERY_LIMIT };
