const { createMetroConfig } = require("./metro.base.config");

const config = createMetroConfig(__dirname);

// The address is written into cached modules, whose keys know nothing of it.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL;

module.exports = config;
