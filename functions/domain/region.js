const FUNCTIONS_REGION = 'asia-south1';

module.exports = { FUNCTIONS_REGION };
