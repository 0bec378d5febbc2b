import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { announce } from '@/hooks/use-announcement';
import { space } from '@/theme/tokens';
import {
  ToastCard,
  type ToastCardProps,
  type ToastMessage,
} from './toast-card';

export type { ToastMessage };

type Part = 'footerHeight' | 'panelWidth';

interface State {
  message?: ToastMessage;
  height: number;
  /** The numbers of the outlets that are mounted. The highest is on top. */
  outlets: number[];
  /** The parts in view that hold main buttons. */
  keptClear: { part: Part; size: number }[];
}

const INITIAL: State = {
  height: 0,
  outlets: [],
  keptClear: [],
};
const TAB_BAR_CLEARANCE = 76;

const StateContext = createContext(INITIAL);
const ChangeContext = createContext<
  (change: (state: State) => Partial<State>) => void
>(() => {});

export function useToast() {
  const change = use(ChangeContext);
  return useCallback(
    (message: ToastMessage) => change(() => ({ message })),
    [change],
  );
}

const without = (message: ToastMessage) => (state: State) =>
  state.message === message ? { message: undefined } : {};

/** Keeps toasts off a footer or a docked panel while its screen is in front. */
export function useClearOfToasts(part: Part, size: number) {
  const change = use(ChangeContext);
  useFocusEffect(
    useCallback(() => {
      if (size === 0) return;
      const own = { part, size };
      change(({ keptClear }) => ({ keptClear: [own, ...keptClear] }));
      return () =>
        change(({ keptClear }) => ({
          keptClear: keptClear.filter((other) => other !== own),
        }));
    }, [change, part, size]),
  );
}

const config: ToastConfig = {
  message: ({ props }) => <ToastCard {...props} />,
};

type Position = 'top' | 'bottom';

function ShownToast({
  message,
  position,
}: {
  message: ToastMessage;
  position: Position;
}) {
  const { keptClear } = use(StateContext);
  const sizeOf = (wanted: Part) =>
    keptClear.find(({ part }) => part === wanted)?.size ?? 0;
  const footerHeight = sizeOf('footerHeight');
  const panelWidth = sizeOf('panelWidth');
  const change = use(ChangeContext);
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    const card: ToastCardProps = {
      ...message,
      clearOnRight: position === 'bottom' ? panelWidth : 0,
      onHeight: (height) => change(() => ({ height })),
      onDismiss: () => change(without(message)),
    };
    Toast.show({
      type: 'message',
      props: card,
      position,
      topOffset: top + space.md,
      bottomOffset: bottom + TAB_BAR_CLEARANCE + footerHeight,
      keyboardOffset: space.md + footerHeight,
      autoHide: false,
      onHide: card.onDismiss,
    });
  }, [change, message, position, top, bottom, footerHeight, panelWidth]);
  return <Toast config={config} position={position} />;
}

let outletCount = 0;

/** Each modal needs one of its own, as it covers the app's. The toast moves to whichever is on top. */
export function ToastOutlet({
  position,
  children,
}: {
  position: Position;
  children: ReactNode;
}) {
  const { message, outlets } = use(StateContext);
  const change = use(ChangeContext);
  // Taken while rendering, when an outer sheet comes before the one inside it. Effects run the other way.
  const [own] = useState(() => ++outletCount);
  useEffect(() => {
    change((state) => ({ outlets: [...state.outlets, own] }));
    return () =>
      change((state) => ({
        outlets: state.outlets.filter((outlet) => outlet !== own),
      }));
  }, [change, own]);
  return (
    <>
      {children}
      {message && own === Math.max(...outlets) && (
        <ShownToast {...{ message, position }} />
      )}
    </>
  );
}

/** Room for a toast beside a tall sheet. It stays when the toast goes, so that nothing slides. */
export function ToastRoom() {
  const { message, height } = use(StateContext);
  const [room, setRoom] = useState(0);
  if (message && height > room) setRoom(height);
  return <View style={{ height: room }} />;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [state, setState] = useState(INITIAL);
  const change = useCallback(
    (changed: (state: State) => Partial<State>) =>
      setState((old) => ({ ...old, ...changed(old) })),
    [],
  );

  const { message } = state;
  useEffect(() => {
    if (!message) return;
    announce(message.text);
    const lingers = message.isError || message.actions?.length;
    const timer = setTimeout(
      () => change(without(message)),
      lingers ? 8000 : 3500,
    );
    return () => clearTimeout(timer);
  }, [change, message]);

  return (
    <ChangeContext value={change}>
      <StateContext value={state}>
        <ToastOutlet position="bottom">{children}</ToastOutlet>
      </StateContext>
    </ChangeContext>
  );
}
