import { ESLint } from 'eslint';

it.each([
  ['screens/quotes/example.ts', '../../database/database'],
  ['screens/example.ts', 'react-native-share'],
  ['store/example.ts', '../components/Card'],
  ['services/example.ts', '../store/createStore'],
  ['database/example.ts', '../services/images'],
  ['domain/quotes/example.ts', '../../database/types'],
  ['domain/example.ts', 'react'],
  ['server/example.ts', '../services/images'],
  ['index.js', './dev/fakes/fakeBilling'],
])('ESLint forbids %s to import %s', async (filePath, importPath) => {
  const [result] = await new ESLint().lintText(`import '${importPath}';\n`, { filePath });

  expect(result.messages).toMatchObject([{ ruleId: 'no-restricted-imports' }]);
});
