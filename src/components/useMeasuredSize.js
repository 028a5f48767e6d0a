import { useState } from 'react';

/** `[size, onLayout]`. A screen that another covers measures as nothing, which is ignored. */
export default function useMeasuredSize() {
    const [size, setSize] = useState({ width: 0, height: 0 });
    const onLayout = ({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    };
    return [size, onLayout];
}
