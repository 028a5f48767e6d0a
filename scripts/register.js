// Lets plain Node load the app's ES modules, whose imports name no file extension.
require('@babel/register')({
    configFile: false,
    ignore: [/node_modules/, /\.config\.js$/],
    plugins: ['@babel/plugin-transform-modules-commonjs'],
});
