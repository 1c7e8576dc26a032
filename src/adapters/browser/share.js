async function shareLink({ title, message, url }) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  try {
    await navigator.share({ title, text: message, url });
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') {
      return 'cancelled';
    }
    throw error;
  }
}

export const share = { shareLink };
