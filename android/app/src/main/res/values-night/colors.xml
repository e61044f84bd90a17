<resources>
    <color name="accent">#7DB4FB</color>
    <color name="background">#11141D</color>
</resources>
