export async function shareLink(url) {
    await navigator.clipboard.writeText(url);
    return 'copied';
}
