/** U²-Net-p takes any picture squeezed to this square, scaled as ImageNet's pictures were. */
export const U2NETP = {
    side: 320,
    mean: [0.485, 0.456, 0.406],
    deviation: [0.229, 0.224, 0.225],
};

export const u2netpSize = () => ({ width: U2NETP.side, height: U2NETP.side });
