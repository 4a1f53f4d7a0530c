const { createMetroConfig } = require("./metro.base.config");
const { readApiUrl } = require("./scripts/readApiUrl");

const config = createMetroConfig(__dirname);

// The address is written into cached modules, whose keys know nothing of it.
config.cacheVersion += readApiUrl();

module.exports = config;
