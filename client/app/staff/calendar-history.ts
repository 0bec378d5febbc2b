import type {
  NavigationAction,
  Router,
  TabNavigationState,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { CalendarParams, StaffTabs } from './routes';

const pageOf = ({ date, view, barber }: CalendarParams = {}) =>
  [date, view, barber].join();

/** On the web, each day and view is an entry in the browser's history, so Back returns to the last. */
export function withCalendarHistory<Action extends NavigationAction>(
  router: Router<TabNavigationState<StaffTabs>, Action>,
): Partial<typeof router> {
  return {
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(state, action, options);
      if (
        Platform.OS !== 'web' ||
        action.type !== 'SET_PARAMS' ||
        next?.stale !== false
      )
        return next;
      const [from, to] = [state.routes[state.index], next.routes[next.index]];
      if (!from || !to || pageOf(from.params) === pageOf(to.params))
        return next;
      const entries = [from, to].map(({ key, params }) => ({
        type: 'route' as const,
        key,
        params,
      }));
      return { ...next, history: [...state.history.slice(0, -1), ...entries] };
    },
  };
}
