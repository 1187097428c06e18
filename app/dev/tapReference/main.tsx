import { useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { Text } from 'react-native';
import { Touchable } from '../../src/ui/Touchable';

/** The benchmark's reference for a tap: it stores nothing and changes one number. */
function Counter(): ReactNode {
  const [count, setCount] = useState(0);
  return (
    <Touchable role="button" aria-label={`Count ${count}`} onPress={() => setCount(count + 1)}>
      <Text>{count}</Text>
    </Touchable>
  );
}

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');
createRoot(rootElement).render(<Counter />);
