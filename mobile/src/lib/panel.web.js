import { useEffect, useEffectEvent, useRef } from 'react';

/** For a panel over a screen: gives a ref for its view, which takes the focus and hands it back. Escape closes it. */
export function usePanel(onClose) {
  const panel = useRef();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const opener = document.activeElement;
    const page = panel.current.closest('[role="main"]') ?? document;
    const onKey = ({ key }) => key === 'Escape' && close();
    panel.current.focus({ preventScroll: true });
    page.addEventListener('keydown', onKey);
    return () => {
      page.removeEventListener('keydown', onKey);
      if (document.activeElement === document.body) opener.focus({ preventScroll: true });
    };
  }, []);
  return panel;
}
