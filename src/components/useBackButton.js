import { useEffect, useEffectEvent } from 'react';
import backButton from '../api/backButton';

export default function useBackButton(active, onBack) {
    const handleBack = useEffectEvent(() => onBack?.());
    useEffect(() => (active ? backButton.claim(() => handleBack()) : undefined), [active]);
}
