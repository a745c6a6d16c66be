import sharp from 'sharp';

/** A drawn hole, in a light of its own for each number, so that a gallery's photos can be told apart. */
export function scenery(number: number, width = 1600, height = 1200) {
  const [hue, flag] = [(190 + number * 47) % 360, 25 + ((number * 17) % 50)];
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
    <rect width="100" height="100" fill="hsl(${hue},60%,78%)"/><circle cx="${100 - flag}" cy="32" r="7" fill="#fff6d0"/>
    <path d="M0 52Q${flag} 38 100 54V100H0Z" fill="#5c9a5a"/><path d="M0 66Q60 52 100 64V100H0Z" fill="#3f8546"/>
    <path d="M${flag} 66V42l9 3-9 3" fill="#d33" stroke="#fff" stroke-width=".5"/></svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}
