// Screen readers speak only changes to a region that is already in the page.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('role', 'status');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(message: string): void {
  region.replaceChildren(document.createTextNode(message));
}
