/**
 * zip.js can load a codec from an address, which the app never asks of it. Metro leaves that
 * `import()` as it is, and Hermes cannot compile one.
 */
function withoutComputedImports() {
	return {
		visitor: {
			Import({ parentPath: call }) {
				if (call.get('arguments.0').isStringLiteral()) return;
				call.replaceWithSourceString('Promise.reject(new Error("No such module."))');
			},
		},
	};
}

module.exports = {
	presets: ['babel-preset-expo'],
	// The FormatJS polyfills use static blocks, which the preset compiles for browsers only.
	plugins: ['@babel/plugin-transform-class-static-block'],
	overrides: [{ test: (file) => /@zip\.js/.test(file ?? ''), plugins: [withoutComputedImports] }],
};
