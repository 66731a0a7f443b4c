export async function shareCrashLog({crashLog, sharing}) {
  await sharing.shareFile(await crashLog.getFileUri(), 'application/json');
}
