export const MODEL_CREDITS = [
    {
        name: 'ML Kit Face Detection',
        use: 'Finds faces on phones',
        licence: 'ML Kit Terms of Service',
        holder: 'Google LLC',
    },
    {
        name: 'SSD MobileNet face detector',
        use: 'Finds faces in a browser; trained on the WIDER FACE data set',
        licence: 'Apache-2.0',
        holder: 'yeephycho',
    },
    {
        name: 'FaceAPI and its 68-point landmark model',
        use: 'Measures the tilt of a head in a browser',
        licence: 'MIT',
        holder: 'Vincent Mühler and Vladimir Mandic',
    },
    {
        name: 'TensorFlow.js',
        use: 'Runs the face models in a browser',
        licence: 'Apache-2.0',
        holder: 'Google LLC',
    },
    {
        name: 'U²-Net-p',
        use: 'Removes backgrounds on Android and in a browser',
        licence: 'Apache-2.0',
        holder: 'Xuebin Qin, Zichen Zhang, Chenyang Huang, Masood Dehghan, Osmar R. Zaiane and Martin Jagersand',
    },
    {
        name: 'ONNX Runtime',
        use: 'Runs U²-Net-p',
        licence: 'MIT',
        holder: 'Microsoft Corporation',
    },
];
