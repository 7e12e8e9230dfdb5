// Metro applies this preset by default; Jest needs the explicit file.
module.exports = { presets: ['babel-preset-expo'] };
