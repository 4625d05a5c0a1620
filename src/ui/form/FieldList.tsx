import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { Column } from '../primitives/Stack';

type InputRef = RefObject<{ focus(): void; blur(): void } | null>;

const InputOrderContext = createContext<InputRef[]>([]);

/** Spaces fields, and lets the keyboard's Next key move through their inputs. */
export function FieldList({ children }: { children: ReactNode }) {
  const [inputRefs] = useState<InputRef[]>([]);
  return (
    <InputOrderContext value={inputRefs}>
      <Column gap="lg">{children}</Column>
    </InputOrderContext>
  );
}

/** Returns the function that focuses the input after `inputRef`, or closes the keyboard. */
export function useFocusNext(inputRef: InputRef): () => void {
  const inputRefs = useContext(InputOrderContext);
  useEffect(() => {
    inputRefs.push(inputRef);
    return () => void inputRefs.splice(inputRefs.indexOf(inputRef), 1);
  }, [inputRef, inputRefs]);

  return function focusNext() {
    const nextInput = inputRefs[inputRefs.indexOf(inputRef) + 1]?.current;
    if (nextInput) {
      nextInput.focus();
    } else {
      inputRef.current?.blur();
    }
  };
}
