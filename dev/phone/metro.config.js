const metroForEntry = require('../metroForEntry');

module.exports = metroForEntry(__dirname);
