import { VisuallyHidden } from '@mantine/core';
import { Bar, BarChart, CartesianGrid, LabelList, Tooltip, XAxis, YAxis } from 'recharts';
import Section from './Section';
import colours from './themes/colours';

// Past this many bars, a number over each would collide with the next, so an axis takes over.
const MAX_NUMBERED_BARS = 12;
const TEXT = { fill: colours.quiet, fontSize: 12 };
const BARE_AXIS = { axisLine: false, tickLine: false, tick: TEXT };

// A bar is { name, tick, count }. Screen readers get the same figures as a table.
export default function CountChart({ title, countLabel, bars }) {
  const isNumbered = bars.length <= MAX_NUMBERED_BARS;

  return (
    <Section title={title}>
      <div aria-hidden>
        <BarChart
          responsive
          width="100%"
          height={180}
          data={bars}
          margin={{ top: 20 }}
          barCategoryGap="12%"
          accessibilityLayer={false}
        >
          {!isNumbered && <CartesianGrid vertical={false} stroke={colours.line} />}
          <XAxis
            {...BARE_AXIS}
            dataKey="tick"
            height={24}
            interval={isNumbered ? 0 : 'equidistantPreserveStart'}
            minTickGap={12}
          />
          <YAxis
            {...BARE_AXIS}
            hide={isNumbered}
            width="auto"
            allowDecimals={false}
            domain={[0, isNumbered ? 'dataMax' : 'auto']}
          />
          <Tooltip
            cursor={{ fill: colours.cream }}
            contentStyle={{ borderRadius: 8, borderColor: colours.line, fontSize: 14 }}
            itemStyle={{ color: colours.link }}
            labelFormatter={(tick) => bars.find((bar) => bar.tick === tick)?.name}
            separator=": "
            isAnimationActive={false}
          />
          <Bar
            dataKey="count"
            name={countLabel}
            fill={colours.orange}
            radius={[6, 6, 0, 0]}
            minPointSize={1}
            isAnimationActive={false}
          >
            {isNumbered && <LabelList {...TEXT} position="top" />}
          </Bar>
        </BarChart>
      </div>
      <VisuallyHidden component="div">
        <table aria-label={title}>
          <tbody>
            {bars.map(({ name, count }) => (
              <tr key={name}>
                <th scope="row">{name}</th>
                <td>{count}</td>
              </tr>
            ))}
          </tbody>
        </table>
      </VisuallyHidden>
    </Section>
  );
}
