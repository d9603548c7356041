import { type PreviewControls, readControls, updateControls, watchControls } from './controls';

const [appFrame] = document.querySelectorAll('iframe');
const selects = document.querySelectorAll('select');

function showControls(controls: PreviewControls): void {
  [appFrame.width, appFrame.height] = controls.screenSize.split('x');
  for (const select of selects) {
    select.value = controls[select.name as keyof PreviewControls];
  }
}

watchControls(showControls);

for (const select of selects) {
  select.addEventListener('change', () => {
    updateControls({ [select.name]: select.value });
    showControls(readControls());
  });
}

for (const button of document.querySelectorAll('button')) {
  button.addEventListener('click', () => {
    appFrame.src = `./app.html?data=${button.value}`;
  });
}
