<resources>
    <color name="launch_background">#0B1B33</color>
    <color name="primary">#1559D6</color>
</resources>
