module.exports = {
	presets: ['babel-preset-expo'],
	// The FormatJS polyfills use static blocks, which the preset compiles for browsers only.
	plugins: ['@babel/plugin-transform-class-static-block'],
};
