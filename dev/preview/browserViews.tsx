import { useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { DatePickerProps, HtmlViewProps, PdfViewProps } from '@/device/Device';

const frameStyle = { width: '100%', height: '100%', flex: 1, border: 0 };

export function DatePicker({ title, value, min, max, onPick, onCancel }: DatePickerProps) {
  const [date, setDate] = useState(value);
  return createPortal(
    <dialog ref={dialog => dialog?.showModal()} aria-label={title} onCancel={onCancel}>
      <input
        type="date"
        aria-label="Picked date"
        value={date}
        min={min}
        max={max}
        onChange={event => setDate(event.target.value)}
      />
      <button onClick={onCancel}>Cancel</button>
      <button disabled={!date} onClick={() => onPick(date)}>
        OK
      </button>
    </dialog>,
    document.body,
  );
}

export function PdfView({ file }: PdfViewProps) {
  return <iframe title={file.name} src={`${file.uri}#toolbar=0&view=FitH`} style={frameStyle} />;
}

export function HtmlView({ html, label, message }: HtmlViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const postMessage = () => frameRef.current?.contentWindow?.postMessage(message, '*');
  useEffect(postMessage);
  return (
    <iframe ref={frameRef} title={label} srcDoc={html} onLoad={postMessage} style={frameStyle} />
  );
}
