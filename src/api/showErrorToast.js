import { showToast } from '../design-system';

/** Reports a failed action that has no form. `error` is an ApiError or an adapter's Error. */
export function showErrorToast(error) {
  showToast({ tone: 'danger', message: error.message });
}
