import {useState, type FormEvent} from 'react';

interface ScanFormProps {
  onScan(text: string): void;
}

export function ScanForm({onScan}: ScanFormProps) {
  const [text, setText] = useState('');

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    onScan(text);
  }

  return (
    <form className="actions" onSubmit={handleSubmit}>
      <input
        type="text"
        aria-label="QR code text"
        placeholder="Vehicle code or QR link"
        required
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <button>Show to camera</button>
    </form>
  );
}
