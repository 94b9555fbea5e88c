/** True for `parentPath` itself and for every path below it. */
export function isPathInside(candidatePath: string, parentPath: string): boolean {
  return candidatePath === parentPath || candidatePath.startsWith(`${parentPath}/`);
}
